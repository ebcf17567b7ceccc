import { ITEM_RESULT_LABELS } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/ui/index.js';
import { RADIUS, SPACING, useTheme } from '../../../styles/theme.js';
import { useIsLargeText } from '../../../styles/useIsLargeText.js';

// OK is last and has a fixed width, so that it is at the same position in every item.
const RESULTS = [
  { value: 'not_applicable', tone: 'muted', icon: 'remove-circle', flexGrow: 0 },
  { value: 'defect', tone: 'danger', icon: 'alert-circle', flexGrow: 1 },
  { value: 'ok', tone: 'success', icon: 'checkmark-circle', flexBasis: '42%' },
];

export function ResultButtons({ itemLabel, allowsNotApplicable, result, onChange }) {
  const { colors } = useTheme();
  // Equal bases keep the buttons from wrapping differently when the selected one gains its icon.
  const largeTextStyle = useIsLargeText() && styles.largeTextButton;
  const options = RESULTS.filter(({ value }) => allowsNotApplicable || value !== 'not_applicable');
  return (
    <Row wrap role="radiogroup">
      {options.map(({ value, tone, icon, ...sizeStyle }) => {
        const isSelected = value === result;
        const colorStyle = isSelected
          ? { backgroundColor: colors[tone], borderColor: colors[tone] }
          : { borderColor: colors.inputBorder };
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${itemLabel}: ${ITEM_RESULT_LABELS[value]}`}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.button, sizeStyle, largeTextStyle, colorStyle]}
          >
            {isSelected && <Icon name={icon} size={20} color="onSolid" />}
            <AppText variant="label" color={isSelected ? 'onSolid' : 'text'}>
              {ITEM_RESULT_LABELS[value]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  largeTextButton: { flexBasis: '45%', flexGrow: 1 },
});
