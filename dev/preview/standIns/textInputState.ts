import { TextInput } from 'react-native';

/** BottomSheetTextInput calls this on blur; react-native-web has it only under its older name. */
export function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
