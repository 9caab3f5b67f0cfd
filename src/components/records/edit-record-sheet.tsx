import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { recordEditRequest } from "@/hooks/records/record-requests";

import { RecordForm } from "./record-form";

const { useRequest } = recordEditRequest;

export function EditRecordSheet(): ReactElement {
  const request = useRequest();
  if (!request) return <Redirect href="/animals" />;

  return <RecordForm {...request.input} kind={request.input.record.kind} />;
}
