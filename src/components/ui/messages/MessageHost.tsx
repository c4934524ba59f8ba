import { useMessages } from "@/stores/messages";

import { createNewestHook } from "../overlay/layers";

import { ConfirmDialog } from "./ConfirmDialog";
import { MessagePill } from "./MessagePill";

const useIsNewest = createNewestHook();

/** Draws the message pill and the confirm dialog. A sheet covers the app's host, so it brings its own, and the newest one draws. */
export function MessageHost() {
  const onTop = useIsNewest();
  const { message, question } = useMessages();
  if (!onTop) return null;
  return (
    <>
      {message && <MessagePill {...message} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
