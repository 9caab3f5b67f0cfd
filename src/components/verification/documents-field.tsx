import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame, type FieldProps } from "@/components/form/field-frame";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { ListGroup } from "@/components/ui/list-group";
import { useDocumentsField } from "@/hooks/verification/use-documents-field";

import { DocumentRow } from "./document-row";

type DocumentsFieldProps = FieldProps & { limit: number };

export function DocumentsField({ name, label, hint, limit }: DocumentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useDocumentsField(name, limit);

  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <ListGroup>
        {field.documents.map((entry) => (
          <DocumentRow
            key={entry.key}
            entry={entry}
            progress={field.getProgress(entry)}
            onRetry={() => field.retryUpload(entry.key)}
            onRemove={() => field.removeDocument(entry.key)}
          />
        ))}
      </ListGroup>
      {field.documents.length < limit && (
        <Columns>
          <Button
            label={t("verification.documents.addPhoto")}
            icon="camera-outline"
            variant="secondary"
            isCompact
            onPress={field.addPhotos}
          />
          <Button
            label={t("verification.documents.addFile")}
            icon="file-outline"
            variant="secondary"
            isCompact
            onPress={field.addFiles}
          />
        </Columns>
      )}
    </FieldFrame>
  );
}
