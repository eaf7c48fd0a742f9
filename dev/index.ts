import { registerRootComponent } from 'expo';

import { createDevApp } from './app/createDevApp';
import './app/scoreRangePreview.css';
import './app/switchPreview.css';

registerRootComponent(createDevApp());
