import { MODES, type Station } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBothModes } from '@/core/mode';
import { t } from '@/core/strings';
import { TOUCH_TARGET, space } from '@/core/theme';
import type { Moment } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import { IconButton, MomentPicker, Segments } from '@/core/widgets';
import { AIMS } from '@/features/journeys';
import { SettingsButton } from '../parts/tab-header';
import { EndField } from './end-field';
import type { Options } from './use-options';

interface RouteFormProps {
  from: Station | undefined;
  to: Station | undefined;
  options: Options;
  moment: Moment;
  star: ReactNode;
}

/** The question: by what, from where to where, and when. */
export function RouteForm(props: RouteFormProps): ReactNode {
  const { options, moment, star } = props;
  const { aim, modes } = options;
  const link = useLinkParams();
  const offered = useBothModes() ? [...MODES, 'all' as const] : MODES;
  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <Segments
          label={t('common.modeSwitch')}
          options={offered.map((value) => ({
            value,
            label: t(`common.mode.${value}`),
          }))}
          value={modes}
          onChange={options.setModes}
          style={styles.main}
        />
        <SettingsButton ground="card" />
      </View>
      {(['from', 'to'] as const).map((end) => (
        <View key={end} style={styles.row}>
          <View style={styles.main}>
            <EndField
              end={end}
              mode={modes}
              station={props[end]}
              onPick={({ id }) => router.setParams({ [end]: id })}
            />
          </View>
          <View style={styles.button}>
            {end === 'to' ? (
              star
            ) : (
              <IconButton
                icon={ArrowUpDown}
                label={t('journeys.swap')}
                ground="card"
                onPress={() =>
                  router.setParams({ from: link.to, to: link.from })
                }
              />
            )}
          </View>
        </View>
      ))}
      <Segments
        label={t('journeys.aims')}
        options={AIMS.map((value) => ({
          value,
          label: t(`journeys.aim.${value}`),
        }))}
        value={aim}
        onChange={options.setAim}
      />
      <MomentPicker
        moment={moment}
        dateOnly={aim === 'last'}
        untimed={
          aim === 'arrive'
            ? t(moment.isNow ? 'journeys.inTwoHours' : 'journeys.endOfDay')
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  main: { flex: 1 },
  button: { width: TOUCH_TARGET },
});
