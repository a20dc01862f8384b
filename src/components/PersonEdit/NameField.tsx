import { MAX_LABEL_LENGTH, personLabelSchema } from "@evenway/core";
import { useState } from "react";
import { isDefaultLabel } from "../../utils/people";
import AppText from "../Global/AppText";
import Section from "../Global/Section";
import TextField from "../Global/TextField";

interface NameFieldProps {
  initialLabel: string;
  defaultLabel: string;
  onChange: (label: string) => void;
}

/** The default label is the placeholder, so a blank field still gives a valid label. */
const NameField = ({ initialLabel, defaultLabel, onChange }: NameFieldProps) => {
  const [text, setText] = useState(isDefaultLabel(initialLabel) ? "" : initialLabel);

  const handleChangeText = (nextText: string) => {
    setText(nextText);
    onChange(personLabelSchema.safeParse(nextText).data ?? defaultLabel);
  };

  return (
    <Section title="Name">
      <TextField
        aria-label="Name"
        value={text}
        placeholder={defaultLabel}
        onChangeText={handleChangeText}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <AppText variant="caption" color="secondaryText" isTabular>
            {text.length}/{MAX_LABEL_LENGTH}
          </AppText>
        }
      />
    </Section>
  );
};

export default NameField;
