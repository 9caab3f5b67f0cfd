import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { Linking } from "react-native";

import { getApiUrl } from "@/api/api-url";
import { showErrorToast } from "@/api/errors";
import type { ProofVerification } from "@/api/generated";
import { verifyProofOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useGoBack } from "@/hooks/use-go-back";
import { openRouteWhenSignedIn } from "@/state/pending-route";
import { session$ } from "@/state/session";

type ProofVerificationResult = {
  query: UseQueryResult<ProofVerification>;
  verification: ProofVerification | undefined;
  reportProof: (proofId: string) => void;
};

export function useProofVerification(token: string): ProofVerificationResult {
  const goBack = useGoBack();
  const query = useQuery({ ...verifyProofOptions({ path: { token } }), staleTime: 0 });
  // A cached "valid" may have been revoked since.
  const verification = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  function reportProof(proofId: string): void {
    if (session$.userId.peek()) {
      // A push from this route would mount a second signed-in navigator with the sheet as its root.
      goBack();
      const params = { targetType: "proof", targetId: proofId };
      openRouteWhenSignedIn({ tab: "/", screen: { pathname: "/sheets/report", params } });
      return;
    }

    const location = encodeURIComponent(`${getApiUrl()}/share/proof/${token}`);
    Linking.openURL(`${getApiUrl()}/report?location=${location}`).catch(showErrorToast);
  }

  return { query, verification, reportProof };
}
