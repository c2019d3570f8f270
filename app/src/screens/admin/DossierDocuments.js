import { t } from '@lingui/core/macro';
import { documentName } from '@private-driver/core/words/papers';
import { useState } from 'react';
import { View } from 'react-native';
import { DocumentRow } from '../../components/driver/DocumentRow';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Callout';
import { Text } from '../../components/ui/Text';
import { useRefuseDocumentMutation, useVerifyDocumentMutation } from './adminApi';
import { ReasonDialog } from './ReasonDialog';
import { useExpiredQuestion } from './useExpiredQuestion';

function DocumentActions({ document, vehicles, revision }) {
  const [verify, { error, isLoading }] = useVerifyDocumentMutation();
  const [refuse] = useRefuseDocumentMutation();
  const [refusing, setRefusing] = useState(false);
  const { askFirst, question } = useExpiredQuestion(vehicles);
  const { id, type, verified, refusalReason } = document;
  const name = documentName(type);

  return (
    <>
      <Failure error={error} />
      <View className="flex-row flex-wrap justify-end gap-2">
        {!refusalReason && (
          <Button
            compact
            variant={verified ? 'quiet' : 'neutral'}
            label={t`Refuse`}
            aria-label={t`Refuse ${name}`}
            onPress={() => setRefusing(true)}
          />
        )}
        {!verified && (
          <Button
            compact
            variant="secondary"
            label={t`Verify`}
            busy={isLoading}
            onPress={() => askFirst([document], () => verify({ id, revision }))}
          />
        )}
      </View>
      {question}
      {refusing && (
        <ReasonDialog
          title={t`Refuse this document?`}
          message={t`${name} counts as not checked until it is replaced. The driver stays approved, and reads your reason.`}
          confirmLabel={t`Refuse document`}
          onConfirm={(body) => refuse({ id, revision, ...body }).unwrap()}
          onClose={() => setRefusing(false)}
        />
      )}
    </>
  );
}

/** Approval verifies every document, so only an approved driver's are decided one by one. */
export function DossierDocuments({ driver, vehicleId = null, revision }) {
  const { status, vehicles } = driver;
  const documents = driver.documents.filter((document) => document.vehicleId === vehicleId);
  if (documents.length === 0) return <Text tone="muted">{t`No documents`}</Text>;

  return (
    <View>
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          actions={
            status === 'approved' && (
              <DocumentActions document={document} vehicles={vehicles} revision={revision} />
            )
          }
        />
      ))}
    </View>
  );
}
