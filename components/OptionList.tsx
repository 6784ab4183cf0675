import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { QueryFallback, type QueryStatus } from './QueryFallback';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 6;

interface Props<Row> {
  /** A plural noun, such as "jobs". */
  subject: string;
  query: QueryStatus & { rows: Row[] | undefined; hasNextPage: boolean };
  searchText: string;
  onChangeSearchText: (text: string) => void;
  renderOption: (row: Row) => ReactElement | null;
  /** Options that come before the rows. */
  children?: ReactNode;
}

/** The choices of a picker sheet. It shows one page; search reaches the other rows. */
export function OptionList<Row>(props: Props<Row>): ReactElement {
  const { subject, query, searchText, onChangeSearchText, renderOption, children } = props;
  const { rows } = query;
  if (!rows) return <QueryFallback query={query} subject={subject} />;
  const hasSearch = searchText !== '' || rows.length >= MIN_SEARCHABLE_COUNT;
  const hasNoMatch = searchText !== '' && rows.length === 0;
  return (
    <>
      {hasSearch && (
        <SearchField placeholder={`Search ${subject}`} value={searchText} onChangeText={onChangeSearchText} />
      )}
      <View role="radiogroup" aria-label={subject}>
        {children}
        {rows.map(renderOption)}
      </View>
      {(hasNoMatch || query.hasNextPage) && (
        <Text variant="caption" tone="muted" align="center">
          {hasNoMatch ? `No ${subject} match. Try fewer letters.` : `Search to find your other ${subject}.`}
        </Text>
      )}
    </>
  );
}
