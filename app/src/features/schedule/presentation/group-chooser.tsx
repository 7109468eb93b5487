import type {
  GroupSchedule,
  HeadsignGroup,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { destinationText } from '@/core/wording';
import { t } from '@/core/strings';
import { space, themedStyles, useColors } from '@/core/theme';
import { LineChip, Row, Sheet, Tap } from '@/core/widgets';
import { GroupHeading } from './group-heading';

interface GroupChooserProps {
  groups: readonly GroupSchedule[];
  shown: GroupSchedule;
  date: IsoDate;
  onChoose(group: HeadsignGroup): void;
}

/** The poster's heading, which opens the stop's other lines and destinations. */
export function GroupChooser({
  groups,
  shown,
  date,
  onChoose,
}: GroupChooserProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Tap onPress={() => setChoosing(true)} style={styles.chooser}>
        <View style={styles.fill}>
          <GroupHeading schedule={shown} date={date} />
        </View>
        <ChevronDown size={22} color={colors.text} />
      </Tap>
      {choosing && (
        <Sheet
          title={t('schedule.wholeDay')}
          onClose={() => setChoosing(false)}
        >
          <ScrollView>
            {groups.map(({ group }) => (
              <Row
                key={group.order}
                leading={<LineChip line={group.line} />}
                title={destinationText(group)}
                onPress={() => {
                  onChoose(group);
                  setChoosing(false);
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    backgroundColor: colors.ground,
  },
  fill: { flex: 1 },
}));
