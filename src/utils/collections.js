export function compareStrings(first, second) {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
}

/** Like `map`, but returns `records` itself when no record changed, so callers can skip a write. */
export function updateRecords(records, updateRecord) {
    const nextRecords = records.map(updateRecord);
    return nextRecords.some((record, index) => record !== records[index]) ? nextRecords : records;
}

/** Returns `records` itself when no record matches. */
export function removeRecords(records, shouldRemove) {
    const nextRecords = records.filter(record => !shouldRemove(record));
    return nextRecords.length < records.length ? nextRecords : records;
}

export function indexById(records) {
    return new Map(records.map(record => [record.id, record]));
}

export function findById(records, id) {
    return records.find(record => record.id === id);
}

/** Replaces each record that has the id of one in `replacements`. */
export function replaceRecords(records, replacements) {
    const replacementsById = indexById(replacements);
    return updateRecords(records, record => replacementsById.get(record.id) ?? record);
}

export function hasChangedFields(record, fields) {
    return Object.keys(fields).some(name => fields[name] !== record[name]);
}

/** Caches `computeValue(record)` for as long as the record exists. Records are immutable. */
export function memoizeByRecord(computeValue) {
    const valuesByRecord = new WeakMap();
    return record => {
        let value = valuesByRecord.get(record);
        if (value === undefined) {
            value = computeValue(record);
            valuesByRecord.set(record, value);
        }
        return value;
    };
}
