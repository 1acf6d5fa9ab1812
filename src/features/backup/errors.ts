export type BackupItemKind = 'mapBook' | 'marker' | 'image';

/** `itemName` is a map's name or a marker's title. An image is named by its marker. */
export type BackupProblem =
  | {kind: 'unreadableArchive'}
  | {kind: 'foreignArchive'}
  | {kind: 'multipleBackups'}
  | {kind: 'unsafePath'; path: string}
  | {kind: 'fileTooLarge'; sizeBytes: number; maxSizeBytes: number}
  | {kind: 'unreadableData'}
  | {kind: 'newerVersion'; schemaVersion: number}
  | {
      kind: 'invalidField';
      itemKind: 'mapBook' | 'marker';
      itemIndex: number;
      itemName: string | null;
      field: string;
    }
  | {kind: 'duplicateId'; itemKind: BackupItemKind; itemName: string}
  | {kind: 'brokenReference'; itemName: string};

export class InvalidBackupError extends Error {
  readonly name = 'InvalidBackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup failed validation: ${problem.kind}`, options);
    this.problem = problem;
  }
}

export class EmptyBackupError extends Error {
  readonly name = 'EmptyBackupError';

  constructor() {
    super('mapCount is 0; minimum is 1');
  }
}
