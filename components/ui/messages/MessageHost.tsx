import { useEffect, useId } from "react";
import { create } from "zustand";

import { useMessages } from "@/stores/messages/messages";

import { ConfirmDialog } from "./ConfirmDialog";
import { MessagePill } from "./MessagePill";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the message pill and the confirm dialog. A sheet covers the app's host, so it brings its own, and the newest one draws. */
export function MessageHost() {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useHosts.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);
  const { message, question } = useMessages();
  if (!onTop) return null;
  return (
    <>
      {message && <MessagePill {...message} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
