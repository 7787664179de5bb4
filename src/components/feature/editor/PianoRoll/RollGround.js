import {memo} from 'react';
import {Path} from 'react-native-svg';
import {colors, shade} from '../../../../theme';
import {rectPath} from '../../../../utils/svgPath';
import GridLines from '../GridLines';
import SpanCanvas from '../../timeline/SpanCanvas';

/** The stripes of the rows, under the lines of the grid. */
const RollGround = ({layout, span, band, color, ...grid}) => {
  const rows = layout.rowsIn(band);
  const stripes = isStriped =>
    rows
      .filter(isStriped)
      .map(({pitch}) =>
        rectPath(
          0,
          layout.topOf(pitch) - band.top + 0.5,
          span.widthPx,
          layout.rowPx - 1,
        ),
      )
      .join('');
  return (
    <SpanCanvas span={span} {...band}>
      <Path d={stripes(row => !row.isDark)} fill={colors.sheet} />
      <Path d={stripes(row => row.isRoot)} fill={shade(color, 0.13)} />
      <GridLines
        span={span}
        height={Math.min(band.bottom, layout.heightPx) - band.top}
        {...grid}
      />
    </SpanCanvas>
  );
};

export default memo(RollGround);
