import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, useColors } from '@/core/theme';
import type { Icon } from './icon';
import { Chevron } from './row';
import { Tap } from './tap';
import { Text } from './text';

export interface NoteProps {
  icon: Icon;
  tone?: 'secondary' | 'warning';
  text: string;
  /** For text from outside, whose whole is a tap away. */
  numberOfLines?: number;
  onPress?(): void;
}

/** A caveat in one quiet line, where a banner would crowd the times. */
export function Note({
  icon: Glyph,
  tone = 'secondary',
  text,
  numberOfLines,
  onPress,
}: NoteProps): ReactNode {
  const words = (
    <>
      <Glyph size={15} color={useColors()[tone]} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={numberOfLines}
        style={styles.words}
      >
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.note}>{words}</View>;
  return (
    <Tap onPress={onPress} style={[styles.note, styles.target]}>
      {words}
      <Chevron />
    </Tap>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  target: { minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
