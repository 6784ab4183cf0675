package rowsync

import (
	"bytes"
	"encoding/json"
	"errors"

	"storypole/server/api"
	"storypole/server/internal/apperror"
)

// mutation is a validated outbox entry.
type mutation struct {
	id      string
	table   *table
	payload row
	// baseValues holds the previous value of each changed field. If it is nil, every field counts
	// as changed and none has a known previous value.
	baseValues row
}

// parseMutation validates one element of a push. A rejected mutation still has its id, if it had one.
func parseMutation(encoded json.RawMessage) (mutation, *apperror.Error) {
	envelope, err := decodeObject(encoded)
	parsed := mutation{id: row(envelope).getText("mutationId")}
	if err != nil || envelope == nil {
		return parsed, apperror.New(api.ErrorCodeInvalidMutation, "the mutation must be an object whose numbers fit a double")
	}
	// JSON has only this spelling of NUL, so nearly every mutation skips the copy.
	if bytes.Contains(encoded, []byte(`\u0000`)) {
		envelope, _ = replaceNUL(envelope).(map[string]any)
	}
	if err := validateEnvelope(envelope); err != nil {
		return parsed, apperror.New(api.ErrorCodeInvalidMutation, "%v", err)
	}
	if parsed.table = findTable(envelope["table"]); parsed.table == nil {
		return parsed, apperror.New(api.ErrorCodeUnknownTable, "table is not a synced table")
	}
	parsed.baseValues, _ = envelope["baseValues"].(map[string]any)
	parsed.payload, _ = envelope["payload"].(map[string]any)

	if rowError := validatePayload(parsed.table, parsed.payload); rowError != nil {
		return parsed, rowError
	}
	if parsed.payload["id"] != envelope["rowId"] {
		return parsed, apperror.New(api.ErrorCodeInvalidRow, "payload.id must equal rowId")
	}
	return parsed, nil
}

func validateEnvelope(envelope map[string]any) error {
	payload, hasPayload := envelope["payload"].(map[string]any)
	_, hasBaseValues := envelope["baseValues"].(map[string]any)
	switch {
	case uuidType.validate(envelope["mutationId"]) != nil:
		return errors.New("mutationId must be a lower-case UUID")
	case uuidType.validate(envelope["rowId"]) != nil:
		return errors.New("rowId must be a lower-case UUID")
	case envelope["op"] != "upsert" && envelope["op"] != "delete":
		return errors.New("op must be upsert or delete")
	case !hasPayload:
		return errors.New("payload must be an object")
	case !hasBaseValues && envelope["baseValues"] != nil:
		return errors.New("baseValues must be an object or null")
	case envelope["op"] == "delete" && !row(payload).isDeleted():
		return errors.New("the payload of a delete must have a deletedAt")
	default:
		return nil
	}
}

func validatePayload(target *table, payload row) *apperror.Error {
	for _, field := range target.fields {
		err := field.valueType.validate(payload[field.name])
		if errors.Is(err, errTooLarge) {
			return apperror.New(api.ErrorCodeRowTooLarge, "%s %v", field.name, err)
		}
		if err != nil {
			return apperror.New(api.ErrorCodeInvalidRow, "%s %v", field.name, err)
		}
	}
	if target.validateRow != nil {
		if err := target.validateRow(payload); err != nil {
			return apperror.New(api.ErrorCodeInvalidRow, "%v", err)
		}
	}
	return nil
}
