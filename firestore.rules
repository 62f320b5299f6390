rules_version = '2';

// Clients reach only the two paths below. Centres, link codes, study membership, and any role or
// plan are written by the server alone. The limits mirror schemas/entry.js.
service cloud.firestore {
  match /databases/{database}/documents {
    match /patients/{patientRef} {
      allow get: if isActiveLink(resource.data);

      match /entries/{entryId} {
        allow create: if isWritable();
        // An equal updatedAt is the retry of a write whose reply was lost.
        allow update: if isWritable() && request.resource.data.updatedAt >= resource.data.updatedAt;

        function isWritable() {
          return isOwner()
            && isActiveLink(get(/databases/$(database)/documents/patients/$(patientRef)).data)
            && entryId.matches('[A-Za-z0-9-]{1,64}')
            && isEntry(request.resource.data);
        }
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == patientRef;
      }

      function isActiveLink(patient) {
        return isOwner()
          && patient.activeLinkId is string
          && request.auth.token.linkId == patient.activeLinkId;
      }
    }

    function isEntry(entry) {
      return entry.type in ['wellbeing', 'complaint', 'medication', 'event', 'note']
        && entry.updatedAt is timestamp
        && entry.deleted is bool
        && (entry.deleted
          ? entry.keys().hasOnly(['type', 'updatedAt', 'deleted'])
          : entry.keys().hasOnly(['type', 'updatedAt', 'deleted', 'fields'])
            && hasValidFields(entry.type, entry.fields));
    }

    function hasValidFields(type, fields) {
      return type == 'wellbeing' ? isWellbeing(fields)
        : type == 'complaint' ? isComplaint(fields)
        : type == 'medication' ? isMedication(fields)
        : type == 'event' ? isEvent(fields)
        : isNote(fields);
    }

    function isWellbeing(fields) {
      return fields.keys().hasOnly(['score', 'text', 'recordedAt'])
        && fields.score is int && isInRange(fields.score, 0, 10)
        && hasOptionalText(fields, 'text', 2000)
        && fields.recordedAt is timestamp;
    }

    // symptomCode is checked by pattern, so that a newer app's catalogue is not refused.
    function isComplaint(fields) {
      return fields.keys().hasOnly(['symptomCode', 'grade', 'temperatureC', 'text', 'recordedAt', 'warned'])
        && fields.symptomCode.matches('[a-z][a-z0-9_]{0,63}')
        && fields.grade is int && isInRange(fields.grade, 0, 4)
        && (!('temperatureC' in fields) || isInRange(fields.temperatureC, 34, 43))
        && hasOptionalText(fields, 'text', 2000)
        && fields.recordedAt is timestamp
        && fields.warned is bool;
    }

    function isMedication(fields) {
      return fields.keys().hasOnly(['name', 'rxcui', 'dose', 'unit', 'takenAt'])
        && isText(fields.name, 200)
        && (!('rxcui' in fields) || fields.rxcui.matches('[0-9]{1,10}'))
        && (!('dose' in fields) || (isInRange(fields.dose, 0, 100000000) && fields.dose > 0))
        && hasOptionalText(fields, 'unit', 32)
        && fields.takenAt is timestamp;
    }

    function isEvent(fields) {
      return fields.keys().hasOnly(['type', 'text', 'occurredAt'])
        && fields.type in ['hospital_visit', 'therapy_cycle_start', 'fall', 'emergency_visit', 'other']
        && hasOptionalText(fields, 'text', 2000)
        && fields.occurredAt is timestamp;
    }

    function isNote(fields) {
      return fields.keys().hasOnly(['text', 'recordedAt'])
        && isText(fields.text, 2000)
        && fields.recordedAt is timestamp;
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    // maxLength counts UTF-16 code units, each at most 3 bytes of UTF-8. The factor makes the rule
    // accept every text that the app accepts, whichever unit size() counts.
    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= 3 * maxLength;
    }

    function hasOptionalText(fields, key, maxLength) {
      return !(key in fields) || isText(fields[key], maxLength);
    }
  }
}
