import { scaleLinear } from 'd3-scale';
import { Fragment, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import type { TrafficBucket } from '@/api/generated';
import { VISIT_TYPES } from '@/config/appearance';
import { useTheme } from '@/config/theme';
import { fonts } from '@/config/typography';
import { formatCount } from '@/utils/formatNumber';

import { BucketTooltip } from './BucketTooltip';
import { formatAxisLabel } from './buckets';

const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 22;
const AXIS_FONT_SIZE = 11;
const DIGIT_WIDTH = 7;
const MIN_AXIS_LABEL_WIDTH = 44;
const MIN_WEEKDAY_LABEL_WIDTH = 28;
const MIN_AXIS_MAXIMUM = 4;
const TICK_COUNT = 4;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 56;
const SEGMENT_GAP = 1.5;

interface TrafficPlotProps {
  buckets: TrafficBucket[];
  width: number;
  height: number;
}

/** The stacked bars and their axes. Hovering over or tapping a bar shows its values. */
export function TrafficPlot({ buckets, width, height }: TrafficPlotProps): ReactElement {
  const { colors, chartColors } = useTheme();
  const [hoveredIndex, setHoveredIndex] = useState<number>();
  const [pressedIndex, setPressedIndex] = useState<number>();
  const selectedIndex = hoveredIndex ?? pressedIndex ?? -1;
  const selectedBucket = buckets[selectedIndex];

  const maxCount = Math.max(MIN_AXIS_MAXIMUM, ...buckets.map((bucket) => bucket.traffic_count));
  const baseline = height - BOTTOM_MARGIN;
  const yScale = scaleLinear([0, maxCount], [baseline, TOP_MARGIN]).nice(TICK_COUNT);
  const ticks = yScale.ticks(TICK_COUNT);
  const left = (formatCount(ticks.at(-1)).length + 1) * DIGIT_WIDTH;
  const slotWidth = (width - left) / buckets.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getCenter = (index: number): number => left + (index + 0.5) * slotWidth;
  const labelWidth = buckets.length <= 7 ? MIN_WEEKDAY_LABEL_WIDTH : MIN_AXIS_LABEL_WIDTH;
  const labelInterval = Math.ceil(labelWidth / slotWidth);
  const textProps = { fill: colors.secondaryText, fontFamily: fonts.regular, fontSize: AXIS_FONT_SIZE };

  const renderSegments = (bucket: TrafficBucket, index: number): ReactElement[] =>
    VISIT_TYPES.filter((type) => bucket[`${type}_count`] > 0).map((type, typeIndex, types) => {
      const countBelow = types.slice(0, typeIndex).reduce((sum, lower) => sum + bucket[`${lower}_count`], 0);
      const top = yScale(countBelow + bucket[`${type}_count`]);
      return (
        <Rect
          key={type}
          x={getCenter(index) - barWidth / 2}
          y={top}
          width={barWidth}
          height={Math.max(yScale(countBelow) - top - SEGMENT_GAP, 1)}
          rx={Math.min(3, barWidth / 4)}
          fill={chartColors[type]}
        />
      );
    });

  return (
    <>
      <Svg width={width} height={height}>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line x1={left} x2={width} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.border} />
            <Text {...textProps} x={left - 6} y={yScale(tick) + 4} textAnchor="end">
              {formatCount(tick)}
            </Text>
          </Fragment>
        ))}
        {selectedBucket && (
          <Rect x={left + selectedIndex * slotWidth} width={slotWidth} height={baseline} rx={4} fill={colors.border} />
        )}
        {buckets.map((bucket, index) => (
          <Fragment key={index}>
            {renderSegments(bucket, index)}
            {index % labelInterval === 0 && getCenter(index) + labelWidth / 2 <= width + DIGIT_WIDTH && (
              <Text {...textProps} x={getCenter(index)} y={height - 4} textAnchor="middle">
                {formatAxisLabel(bucket, buckets.length)}
              </Text>
            )}
          </Fragment>
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.targets, { left }]}>
        {buckets.map((_, index) => (
          <Pressable
            key={index}
            testID="traffic-bar"
            accessible={false}
            tabIndex={-1}
            onHoverIn={() => {
              setHoveredIndex(index);
              setPressedIndex(undefined);
            }}
            onHoverOut={() => setHoveredIndex(undefined)}
            onPress={() => setPressedIndex(index === pressedIndex ? undefined : index)}
            style={styles.target}
          />
        ))}
      </View>
      {selectedBucket && (
        <BucketTooltip bucket={selectedBucket} barX={getCenter(selectedIndex)} barWidth={slotWidth} plotWidth={width} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row' },
  target: { flex: 1, outlineWidth: 0 },
});
