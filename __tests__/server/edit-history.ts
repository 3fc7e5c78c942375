import type {AnyRecord} from '../../models/records';

/**
 * The oracle of the convergence test. It knows only what users saved and saw,
 * and needs each value of a field to be written once.
 */
export class EditHistory {
  private readonly latestValuesByField = new Map<string, Set<unknown>>();
  private readonly seenValuesByDeviceField = new Map<string, Set<unknown>>();
  private readonly boatIdsByRecordId = new Map<string, Set<unknown>>();
  private readonly deletedIds = new Set<unknown>();
  private readonly idsDeletedWithBoat = new Set<string>();

  recordView(deviceIndex: number, record: AnyRecord) {
    for (const [fieldName, value] of Object.entries(record)) {
      this.getSeenValues(deviceIndex, record.id, fieldName).add(value);
    }
  }

  /** A saved value supersedes every value of its field that the device has shown. */
  recordSave(deviceIndex: number, id: string, fields: Partial<AnyRecord>) {
    const boatIds = getOrCreateSet(this.boatIdsByRecordId, id);
    if ('boatId' in fields) {
      boatIds.add(fields.boatId);
    }
    for (const [fieldName, value] of Object.entries(fields)) {
      const latestValues = this.getLatestValues(id, fieldName);
      const seenValues = this.getSeenValues(deviceIndex, id, fieldName);
      seenValues.forEach(seenValue => latestValues.delete(seenValue));
      latestValues.add(value);
      seenValues.add(value);
    }
  }

  recordDelete(id: string, ownedIds: string[] = []) {
    this.deletedIds.add(id);
    ownedIds.forEach(ownedId => this.idsDeletedWithBoat.add(ownedId));
  }

  hasBeenOnBoat(id: string, boatId: string) {
    return getOrCreateSet(this.boatIdsByRecordId, id).has(boatId);
  }

  /** Describes each way in which `records` is not a valid outcome of the history. */
  listViolations(records: AnyRecord[]) {
    const presentIds = new Set(records.map(record => record.id));
    const lostIds = [...this.boatIdsByRecordId.keys()].filter(
      id => !presentIds.has(id) && !this.canBeAbsent(id),
    );
    return [
      ...lostIds.map(id => `${id} was lost without a delete`),
      ...records
        .filter(record => !this.canBePresent(record))
        .map(({id}) => `${id} is present after a delete`),
      // A record that a move saves from a deleted boat loses the edits that the mover had not seen.
      ...records
        .filter(({id}) => !this.hasBeenOnDeletedBoat(id))
        .flatMap(record => this.listFieldViolations(record)),
    ];
  }

  private listFieldViolations(record: AnyRecord) {
    return Object.entries(record)
      .filter(
        ([name, value]) => !this.getLatestValues(record.id, name).has(value),
      )
      .map(
        ([name, value]) => `${record.id} has the superseded ${name} ${value}`,
      );
  }

  private canBeAbsent(id: string) {
    return (
      this.deletedIds.has(id) ||
      this.idsDeletedWithBoat.has(id) ||
      this.includesDeletedId(this.getLatestValues(id, 'boatId'))
    );
  }

  private canBePresent(record: AnyRecord) {
    if ('boatId' in record && this.deletedIds.has(record.boatId)) {
      return false;
    }
    // A move off a deleted boat keeps the record, whichever delete removed it.
    return (
      !this.deletedIds.has(record.id) || this.hasBeenOnDeletedBoat(record.id)
    );
  }

  private hasBeenOnDeletedBoat(id: string) {
    return this.includesDeletedId(getOrCreateSet(this.boatIdsByRecordId, id));
  }

  private includesDeletedId(ids: Set<unknown>) {
    return [...ids].some(id => this.deletedIds.has(id));
  }

  private getLatestValues(id: string, fieldName: string) {
    return getOrCreateSet(this.latestValuesByField, `${id}/${fieldName}`);
  }

  private getSeenValues(deviceIndex: number, id: string, fieldName: string) {
    return getOrCreateSet(
      this.seenValuesByDeviceField,
      `${deviceIndex}/${id}/${fieldName}`,
    );
  }
}

function getOrCreateSet(sets: Map<string, Set<unknown>>, key: string) {
  const set = sets.get(key) ?? new Set();
  sets.set(key, set);
  return set;
}
