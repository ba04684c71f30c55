import { View } from 'react-native';

import type { Order } from '../../domain/order';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { Divider, Icon, Text, Touchable } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

interface HistoryRowProps {
  order: Order;
  /** The order in the row above. The first row of a month shows its heading. */
  newerOrder: Order | undefined;
  onPress: () => void;
}

export function HistoryRow({ order, newerOrder, onPress }: HistoryRowProps) {
  const styles = useStyles();
  const { formatDate, formatDateTime, formatTotals } = useOrderFormatter();
  const { sentAt, header, lines } = order;
  const formatMonth = (time: string) =>
    formatDate(time, { month: 'long', year: 'numeric' });
  const month = formatMonth(sentAt);
  const totals = formatTotals(lines);
  const details = [header.poReference, header.recipientEmail]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      {newerOrder && formatMonth(newerOrder.sentAt) === month ? (
        <Divider />
      ) : (
        <Text role="heading" variant="section" style={styles.month}>
          {month.charAt(0).toUpperCase() + month.slice(1)}
        </Text>
      )}
      <Touchable
        label={`${formatDateTime(sentAt)}, ${totals}, ${details}`}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.date}>
          <Text
            variant="labelStrong"
            color="primaryText"
            maxFontSizeMultiplier={maxFontScale.bar}
          >
            {formatDate(sentAt, { weekday: 'short' })}
          </Text>
          <Text
            variant="heading"
            isTabular
            maxFontSizeMultiplier={maxFontScale.bar}
          >
            {formatDate(sentAt, { day: 'numeric' })}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{totals}</Text>
          <Text variant="caption" numberOfLines={1}>
            {lines.map(line => line.partNumber).join(', ')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {details}
          </Text>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  month: { paddingTop: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  date: {
    width: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
