import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { durationText, useTimeFormatter } from '@/core/time';
import { Card, IconButton, Text } from '@/core/widgets';
import { LEAD_MINUTES, ringsAt, type WantedAlarm } from '../domain/alarm';

export function LeadStepper({
  alarm,
  onChange,
}: {
  alarm: WantedAlarm;
  onChange(leadMin: number): void;
}): ReactNode {
  const format = useTimeFormatter();
  const { leadMin } = alarm;
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('alarms.shorter')}
        disabled={leadMin <= LEAD_MINUTES.least}
        onPress={() => onChange(leadMin - 1)}
      />
      <View aria-live="polite" style={styles.lead}>
        <Text variant="heading" tabular style={styles.centered}>
          {t('alarms.lead', { duration: durationText(leadMin) })}
        </Text>
        <Text variant="secondary" style={styles.centered}>
          {t('alarms.ringsAt', { time: format.time(ringsAt(alarm)) })}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={t('alarms.longer')}
        disabled={leadMin >= LEAD_MINUTES.most}
        onPress={() => onChange(leadMin + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1, gap: space.xs },
  centered: { textAlign: 'center' },
});
