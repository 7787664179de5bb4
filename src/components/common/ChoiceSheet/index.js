import MenuSheet from '../MenuSheet';

/** One choice among many. Options are menu items with a `value`. */
const ChoiceSheet = ({options, value, onChange, ...sheet}) => (
  <MenuSheet
    items={options.map(option => ({
      ...option,
      checked: option.value === value,
      onPress: () => onChange(option.value),
    }))}
    {...sheet}
  />
);

export default ChoiceSheet;
