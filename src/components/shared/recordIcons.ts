import AudioLines from "lucide-react-native/icons/audio-lines";
import FileText from "lucide-react-native/icons/file-text";
import Film from "lucide-react-native/icons/film";
import Image from "lucide-react-native/icons/image";
import Languages from "lucide-react-native/icons/languages";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import Watch from "lucide-react-native/icons/watch";

import type { Glyph } from "@/components/ui";
import type { RecordType } from "@/models";

export const RECORD_ICONS: Record<RecordType, Glyph> = {
  voice: Mic,
  watch_voice: Watch,
  import_audio: AudioLines,
  import_video: Film,
  photo_text: Image,
  document: FileText,
  chat: MessageCircle,
  interpreter: Languages,
  note: PenLine,
};
