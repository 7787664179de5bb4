import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {colors} from '../../../theme';
import IconButton from '../IconButton';
import TextField from '../TextField';

const SearchField = ({
  value,
  onChangeText,
  placeholder = 'Search',
  ...props
}) => (
  <TextField
    icon={Search}
    role="searchbox"
    accessibilityLabel={placeholder}
    placeholder={placeholder}
    autoCapitalize="none"
    enterKeyHint="search"
    value={value}
    onChangeText={onChangeText}
    {...props}>
    {value !== '' && (
      <IconButton
        icon={X}
        size={18}
        color={colors.secondary}
        label="Clear search"
        onPress={() => onChangeText('')}
      />
    )}
  </TextField>
);

export default SearchField;
