import { registerRootComponent } from 'expo';

import { createDevApp } from './app/createDevApp';
import './app/preview.css';

registerRootComponent(createDevApp());
