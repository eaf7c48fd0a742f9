import { Children } from 'react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { getFontFamily } from '../theme/typography';
import type { FontWeight } from '../theme/typography';

/** Hangul and the won sign, which JetBrains Mono lacks. The group makes `split` keep each match. */
const MISSING_GLYPHS_PATTERN = /([가-힣₩]+)/;

/** Sets the units of a mono figure, such as 억 and ₩, in Pretendard instead of a system font. */
export function applyMonoFallback(children: ReactNode, weight: FontWeight): ReactNode {
  return Children.map(children, (child) => {
    if (typeof child !== 'string' || !MISSING_GLYPHS_PATTERN.test(child)) return child;
    return child.split(MISSING_GLYPHS_PATTERN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <NativeText key={index} style={{ fontFamily: getFontFamily(weight, false) }}>
          {run}
        </NativeText>
      ),
    );
  });
}
