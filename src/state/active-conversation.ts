import { observable } from "@legendapp/state";

/** The conversation on the focused screen. Its messages need no notification banner. */
export const activeConversationId$ = observable<string | null>(null);
