import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import type { TextFieldRef } from './TextField';

type TextInputSheetProps = {
  title: string;
  label: string;
  hint: string;
  initialText: string;
  inputMode?: TextInputProps['inputMode'];
  submitLabel: string;
  /** Returns an error message, or null once it has accepted `text`. */
  onSubmit(text: string): string | null;
  onClose(): void;
};

/** A form with one field. Rejected text stays in the field, with the error beside it. */
export function TextInputSheet({
  title,
  initialText,
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: TextInputSheetProps): ReactElement {
  const fieldRef = useRef<TextFieldRef>(null);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitText(): void {
    const submitError = onSubmit(text);
    if (submitError === null) onClose();
    else setError(submitError);
  }

  /** `autoFocus` would run before the modal has a window, and Android would open no keyboard. */
  function focusField(): void {
    fieldRef.current?.focus();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={text !== initialText}
      onShow={focusField}
      onClose={onClose}
    >
      <TextField
        {...fieldProps}
        ref={fieldRef}
        error={error}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} onPress={submitText} />
    </Sheet>
  );
}
