export { ChatsScreen as default } from "@/components/chat/chats-screen";
