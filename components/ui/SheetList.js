import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { PagedList } from './PagedList';

/** A `PagedList` that scrolls inside a `tall` sheet. */
export function SheetList(props) {
  return (
    <PagedList
      as={BottomSheetFlatList}
      refreshControl={undefined}
      keyboardDismissMode="none"
      {...props}
    />
  );
}
