import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {IconButton} from './IconButton';
import {LITERAL_TYPING, TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      hideLabel
      glyph={Search}
      placeholder={props.label}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            glyph={X}
            variant="plain"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...LITERAL_TYPING}
      {...props}
    />
  );
}
