export { BlockedUsersScreen as default } from "@/components/blocks/blocked-users-screen";
