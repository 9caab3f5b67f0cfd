import { accountArea } from "./account";
import { animalsArea } from "./animals";
import { authArea } from "./auth";
import { breedingArea } from "./breeding";
import { chatArea } from "./chat";
import { communityArea } from "./community";
import { mapArea } from "./map";
import { marketArea } from "./market";
import { moderationArea } from "./moderation";
import { privacyArea } from "./privacy";
import { proofsArea } from "./proofs";
import { sellingArea } from "./selling";

export const AREAS = [
  accountArea,
  animalsArea,
  authArea,
  breedingArea,
  chatArea,
  communityArea,
  mapArea,
  marketArea,
  moderationArea,
  privacyArea,
  proofsArea,
  sellingArea,
];
