import { useState } from "react";
import AppText from "../Global/AppText";
import Icon from "../Global/Icon";
import Touchable from "../Global/Touchable";
import Note from "./Note";

/** TfL's texts run to several hundred characters. */
const COLLAPSED_LINE_COUNT = 2;

interface DisruptionNoteProps {
  texts: string[];
}

const DisruptionNote = ({ texts }: DisruptionNoteProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (texts.length === 0) return null;
  return (
    <Touchable
      aria-label={`Disruption: ${texts.join(" ")}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Note
        tone="warning"
        icon="warning"
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={17} color="warning" />
        }
        detail={
          <AppText
            variant="caption"
            color="warning"
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          >
            {texts.join(isExpanded ? "\n\n" : " ")}
          </AppText>
        }
      >
        <AppText variant="captionStrong" color="warning">
          Disruption
        </AppText>
      </Note>
    </Touchable>
  );
};

export default DisruptionNote;
