export { BlockedChatsScreen as default } from "@/components/chat/blocked-chats-screen";
