import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { MAX_BATCH_FILE_COUNT } from '@/constants/limits';
import { type AppError, toAppError } from '@/core/errors';
import { useServices } from '@/providers/ServicesProvider';
import type { PickedFile } from '@/services/interfaces';
import type { InspectedFile } from '@/services/signing/types';

export type SelectedFile =
  | { status: 'inspecting'; file: PickedFile }
  | { status: 'ready'; file: InspectedFile }
  | { status: 'refused'; file: PickedFile; error: AppError };

interface Selection {
  entries: SelectedFile[];
  /** The files of the last pick that exceeded MAX_BATCH_FILE_COUNT. */
  excessFileNames: string[];
}

export type FileSelection = ReturnType<typeof useFileSelection>;

function appendFiles({ entries }: Selection, files: PickedFile[]): Selection {
  const freeCount = MAX_BATCH_FILE_COUNT - entries.length;
  const added = files.slice(0, freeCount).map((file) => ({ status: 'inspecting' as const, file }));
  return {
    entries: [...entries, ...added],
    excessFileNames: files.slice(freeCount).map((file) => file.fileName),
  };
}

/** The files of one signing flow. It inspects them in turn, and deletes their copies on unmount. */
export function useFileSelection(initialFiles: PickedFile[]) {
  const { files: fileStore, signing } = useServices();
  const ownedFiles = useRef(initialFiles);
  const [selection, setSelection] = useState(() =>
    appendFiles({ entries: [], excessFileNames: [] }, initialFiles),
  );
  const { entries } = selection;

  const nextFile = entries.find((entry) => entry.status === 'inspecting')?.file;
  useEffect(() => {
    if (!nextFile) return;
    const replaceEntry = (inspected: SelectedFile) =>
      setSelection((current) => ({
        ...current,
        entries: current.entries.map((entry) => (entry.file === nextFile ? inspected : entry)),
      }));
    signing.inspectFile(nextFile).then(
      (file) => replaceEntry({ status: 'ready', file }),
      (error: unknown) =>
        replaceEntry({ status: 'refused', file: nextFile, error: toAppError(error) }),
    );
  }, [nextFile, signing]);

  // A copy that cannot be deleted now is removed at the next start.
  const deleteCopies = useEffectEvent(() => {
    void Promise.allSettled(ownedFiles.current.map((file) => fileStore.delete(file.uri)));
  });
  useEffect(() => () => deleteCopies(), []);

  const readyFiles = useMemo(
    () => entries.flatMap((entry) => (entry.status === 'ready' ? [entry.file] : [])),
    [entries],
  );

  function addFiles(files: PickedFile[]) {
    ownedFiles.current = [...ownedFiles.current, ...files];
    setSelection((current) => appendFiles(current, files));
  }

  function removeFile(file: PickedFile) {
    setSelection((current) => ({
      entries: current.entries.filter((entry) => entry.file.uri !== file.uri),
      excessFileNames: [],
    }));
  }

  return { ...selection, readyFiles, isInspecting: nextFile !== undefined, addFiles, removeFile };
}
