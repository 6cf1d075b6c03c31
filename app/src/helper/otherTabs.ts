/** A phone runs one copy of the app. */
export const onOtherTabWrite: (
  listener: (changed: (prefix: string) => boolean) => void,
) => void = () => undefined;
