import { linkCodeSchema } from "@evenway/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { LinkRefusalError } from "../../services/sync/syncBackend";

/** Holds the typed link code, and redeems it if it is well formed. */
export function useCodeEntry() {
  const { syncEngine } = useServices();
  const [input, setInput] = useState("");
  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: async () => {
      const code = linkCodeSchema.safeParse(input).data;
      if (!code) throw new LinkRefusalError("malformedCode");
      await syncEngine.linkDevice(code);
    },
    gcTime: 0,
  });

  return {
    input,
    error,
    isLinking: isPending,
    isLinked: isSuccess,
    changeInput: (value: string) => {
      setInput(value);
      if (error) reset();
    },
    submitCode: () => {
      if (!isPending) mutate();
    },
  };
}
