import { messageWrite } from "@/hooks/chat/message-write";
import { recordWrite } from "@/hooks/records/record-write";

import type { WriteKind } from "./outbox";

/** Every kind of write, so that stored entries are sent before their screen has been opened. */
export const WRITE_KINDS: WriteKind[] = [messageWrite, recordWrite];
