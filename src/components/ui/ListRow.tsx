import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RadioMark } from './RadioMark';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({
  icon,
  title,
  subtitle,
  value,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      <IconTile icon={icon} size="small" tone={isDestructive ? 'danger' : 'soft'} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodySemiBold"
            color={isDestructive ? 'error' : 'text'}
            style={styles.text}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Makes the row one option of a radio group. */
  isChecked?: boolean;
}

export function ListRow({ onPress, isChecked, ...content }: ListRowProps): ReactElement {
  const isRadio = isChecked !== undefined;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={[content.title, content.value, content.subtitle].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {isRadio && <RadioMark isChecked={isChecked} />}
      {!isRadio && !content.isDestructive && (
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      )}
    </Touchable>
  );
}

/** A row that is not pressable itself and ends with a control. */
export function ControlRow({
  children,
  ...content
}: RowContentProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
