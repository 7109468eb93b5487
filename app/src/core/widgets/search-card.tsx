import { MAX_SEARCH_LENGTH } from '@offline-transit/timetable/queries';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '@/core/strings';
import {
  radius,
  space,
  themedStyles,
  typeScale,
  useColors,
} from '@/core/theme';
import { IconButton } from './button';

export interface SearchCardProps {
  /** Shown while it is empty, and spoken. */
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  /** Lies at the card's end. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchCard({
  label,
  value,
  onChange,
  autoFocus,
  children,
  style,
}: SearchCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.card, focused && styles.focused, style]}>
      <Search size={20} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          ground="none"
          onPress={() => onChange('')}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: 3,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  focused: { borderColor: colors.accent },
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    flex: 1,
    minWidth: 0,
    marginLeft: space.s,
    alignSelf: 'stretch',
    color: colors.text,
    // The card's border shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
