export const messageOf = (error: unknown) =>
  typeof error === "object" && error !== null && "message" in error
    ? String(error.message)
    : String(error);

export const isOutOfSpace = (error: unknown) =>
  /ENOSPC|no space|(enough|out of) space|disk is full/i.test(messageOf(error));
