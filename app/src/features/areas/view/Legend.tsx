import { LEVELS, type Level } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { useShapeStyles } from '../../../components/map/shapeStyles';
import { Disc } from '../../../components/ui/Disc';
import { Row } from '../../../components/ui/Row';
import { useTheme } from '../../../theme/theme';

const SAMPLE_SIZE = 40;

/** A small circle, drawn as the map draws this level. */
function Sample({ level }: { readonly level: Level }): ReactElement {
  const { zone, edge } = useShapeStyles().levels[level];
  const middle = SAMPLE_SIZE / 2;
  return (
    <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE} aria-hidden>
      <Circle
        cx={middle}
        cy={middle}
        r={middle - 3}
        fill={zone.fill}
        stroke={edge.outline}
        strokeWidth={edge.outlineWidth}
        strokeDasharray={edge.dash}
      />
    </Svg>
  );
}

export function Legend(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <>
      {LEVELS.map((level) => (
        <Row
          key={level}
          lead={<Sample level={level} />}
          title={t('area.level', { level, advice: t(`levels.${level}`) })}
          detail={t(`legend.${level}`)}
        />
      ))}
      <Row
        lead={<Disc icon="north-east" size={SAMPLE_SIZE} fill={theme.accent} color={theme.onAccent} />}
        title={t('legend.wayOut')}
        detail={t('legend.wayOutDetail')}
      />
    </>
  );
}
