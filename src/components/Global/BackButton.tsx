import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import IconButton from "./IconButton";

type BackButtonProps = Pick<ComponentProps<typeof IconButton>, "variant">;

const BackButton = ({ variant }: BackButtonProps) => {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      accessibilityLabel="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
};

export default BackButton;
