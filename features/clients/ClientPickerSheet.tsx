import { useState, type ReactElement } from 'react';

import { OptionList } from '@/components/OptionList';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';

import { useClients } from './use-client-queries';

interface Props {
  selectedClientId: string | null;
  onSelect: (clientId: string | null) => void;
  onClose: () => void;
}

export function ClientPickerSheet({ selectedClientId, onSelect, onClose }: Props): ReactElement {
  const [searchText, setSearchText] = useState('');
  const clients = useClients(searchText);

  function selectClient(clientId: string | null): void {
    onSelect(clientId);
    onClose();
  }

  return (
    <Sheet title="Choose a client" onClose={onClose}>
      <OptionList
        subject="clients"
        query={clients}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        renderOption={({ id, name, phone, email }) => (
          <OptionRow
            key={id}
            title={name}
            subtitle={phone ?? email}
            isSelected={id === selectedClientId}
            onPress={() => selectClient(id)}
          />
        )}
      >
        {searchText === '' && (
          <OptionRow
            title="No client"
            isSelected={selectedClientId === null}
            onPress={() => selectClient(null)}
          />
        )}
      </OptionList>
    </Sheet>
  );
}
