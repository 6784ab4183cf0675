import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';

import { showUndo } from '@/components/flash';

import { useListEditor } from './use-list-editor';

jest.mock('@/components/flash');

async function renderEditor() {
  const { result } = await renderHook(() => {
    const [inputs, setInputs] = useState({ names: ['a', 'b'] });
    return { names: inputs.names, editor: useListEditor(setInputs, 'names') };
  });
  return result;
}

const pressUndo = () => act(() => jest.mocked(showUndo).mock.lastCall[1]());

test('replacing one past the last item appends', async () => {
  const result = await renderEditor();

  await act(() => result.current.editor.replace(2, 'c'));

  expect(result.current.names).toEqual(['a', 'b', 'c']);
});

test('undoing a removal keeps an edit that was made since', async () => {
  const result = await renderEditor();
  await act(() => result.current.editor.remove(0, 'a'));
  await act(() => result.current.editor.replace(0, 'edited'));

  await pressUndo();

  expect(result.current.names).toEqual(['a', 'edited']);
});

test('undoing a replacement of the list keeps an item that was appended since', async () => {
  const result = await renderEditor();
  await act(() => result.current.editor.replaceAll(['imported'], 'Imported'));
  await act(() => result.current.editor.append('typed'));

  await pressUndo();

  expect(result.current.names).toEqual(['a', 'b', 'typed']);
});

test('an edit leaves the editor’s identity unchanged', async () => {
  const result = await renderEditor();
  const { editor } = result.current;

  await act(() => editor.append('c'));

  expect(result.current.editor).toBe(editor);
});
