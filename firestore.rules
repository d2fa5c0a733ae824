rules_version = '2';

// Every document has one owner: a member or the server. Whatever is not allowed
// here is denied. The numeric limits repeat src/domain/models/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getUserPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    // Fails, and so denies, if the user document is missing.
    function isActiveUser(userId) {
      return get(getUserPath(userId)).data.get('deleted', false) == false;
    }

    // An ID token outlives its account by up to an hour, so the user document decides.
    function canWrite() {
      return request.auth != null && isActiveUser(request.auth.uid);
    }

    function canWriteAs(userId) {
      return request.auth != null && request.auth.uid == userId && canWrite();
    }

    // During sign-up, listeners start before the user document exists.
    function canReadPrivateData() {
      return request.auth != null
        && (!exists(getUserPath(request.auth.uid)) || isActiveUser(request.auth.uid));
    }

    function canReadAs(userId) {
      return request.auth != null && request.auth.uid == userId && canReadPrivateData();
    }

    // The claim outlives a demotion, so the role must agree with it.
    function isModerator() {
      return request.auth != null
        && request.auth.token.get('moderator', false) == true
        && isActiveUser(request.auth.uid)
        && get(getUserPath(request.auth.uid)).data.get('role', null) == 'moderator';
    }

    function isPaused(pauseField) {
      let pausedUntil = get(getUserPath(request.auth.uid)).data.get(pauseField, null);
      return pausedUntil != null && pausedUntil > request.time;
    }

    // Values

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnlyFields(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isStringOfLength(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Surrounding white space does not count towards minLength.
    function isRequiredText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerInRange(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9]{1,128}');
    }

    function isCompositeId(value) {
      return value is string && value.matches('[A-Za-z0-9]{1,128}_[A-Za-z0-9]{1,128}');
    }

    // \Q and \E quote the uid, so that it cannot act as a pattern.
    function getOwnPhotoIdPattern() {
      return '\\Q' + request.auth.uid + '\\E_[A-Za-z0-9]{1,64}';
    }

    function isOwnPhotoId(value) {
      return value is string && value.matches(getOwnPhotoIdPattern());
    }

    function hasValidPhotoSize(photo) {
      return isIntegerInRange(photo.width, 1, 1600) && isIntegerInRange(photo.height, 1, 1600);
    }

    // Listings, as the other collections refer to them

    function getListingPath(listingId) {
      return /databases/$(database)/documents/listings/$(listingId);
    }

    function getListing(listingId) {
      return get(getListingPath(listingId)).data;
    }

    function hasPublicStatus(listing) {
      return listing.status in ['active', 'reserved'];
    }

    function canReadListing(listing) {
      return hasPublicStatus(listing)
        || listing.status == 'sold'
        || canReadAs(listing.sellerId)
        || isModerator();
    }

    match /users/{userId} {
      function hasValidDisplayName() {
        return isRequiredText(request.resource.data.displayName, 2, 40);
      }

      allow get: if true;
      allow create: if request.auth != null
        && request.auth.uid == userId
        && hasExactFields(request.resource.data, ['displayName', 'createdAt'])
        && hasValidDisplayName()
        && request.resource.data.createdAt == request.time;
      allow update: if canWriteAs(userId)
        && changesOnlyFields(['displayName'])
        && hasValidDisplayName();

      match /devices/{deviceId} {
        function isValidDevice(device) {
          return hasExactFields(device, ['pushToken', 'notificationsEnabled', 'activeConversationId', 'updatedAt'])
            && (device.pushToken == null || isStringOfLength(device.pushToken, 1, 4096))
            && device.notificationsEnabled is bool
            && (device.activeConversationId == null || isCompositeId(device.activeConversationId))
            && device.updatedAt == request.time;
        }

        allow read: if canReadAs(userId);
        allow create, update: if canWriteAs(userId)
          && isStringOfLength(deviceId, 1, 128)
          && isValidDevice(request.resource.data);
        allow delete: if canWriteAs(userId);
      }

      match /blocks/{blockedUserId} {
        allow read: if canReadAs(userId);
        allow create, update: if canWriteAs(userId)
          && isId(blockedUserId)
          && blockedUserId != userId
          && hasExactFields(request.resource.data, ['createdAt'])
          && request.resource.data.createdAt == request.time;
        allow delete: if canWriteAs(userId);
      }
    }

    match /listings/{listingId} {
      function getContentFields() {
        return [
          'title', 'description', 'category', 'condition', 'isGiveaway', 'priceCents',
          'photoIds', 'lat', 'lng', 'town', 'aiDescriptionUsed'
        ];
      }

      function isRoundedCoordinate(value, maxDegrees) {
        return value is number
          && math.abs(value) <= maxDegrees
          && math.abs(value * 100.0 - math.round(value * 100.0)) < 0.000000001;
      }

      // Rules have no loops, so one pattern checks the joined ids. Splitting them
      // again proves that each element was a single id.
      function areOwnPhotoIds(photoIds) {
        let joinedIds = photoIds.join(',');
        return photoIds is list
          && isIntegerInRange(photoIds.size(), 1, 10)
          && photoIds.toSet().size() == photoIds.size()
          && joinedIds.split(',') == photoIds
          && (joinedIds + ',').matches('(' + getOwnPhotoIdPattern() + ',)+');
      }

      function hasValidContent(listing) {
        return isRequiredText(listing.title, 5, 80)
          && isStringOfLength(listing.description, 0, 4000)
          && listing.category in [
            'electronics', 'furniture', 'fashion', 'autoMoto', 'sport', 'kids', 'animals', 'realEstate'
          ]
          && (listing.condition in ['new', 'likeNew', 'used', 'forParts']
            || (listing.condition == null && listing.category == 'animals'))
          && listing.isGiveaway is bool
          && (listing.isGiveaway
            ? listing.priceCents == null
            : isIntegerInRange(listing.priceCents, 1, 999999900))
          && areOwnPhotoIds(listing.photoIds)
          && isRoundedCoordinate(listing.lat, 90)
          && isRoundedCoordinate(listing.lng, 180)
          && isRequiredText(listing.town, 1, 60)
          && listing.aiDescriptionUsed is bool;
      }

      function isValidNewListing(listing) {
        return hasExactFields(listing, getContentFields().concat(['sellerId', 'status', 'createdAt', 'updatedAt']))
          && listing.status == 'active'
          && listing.createdAt == request.time
          && listing.updatedAt == request.time
          && hasValidContent(listing);
      }

      // Repeats the owner's transitions of src/domain/listings/statusTransitions.ts.
      function isValidStatusChange() {
        let nextStatuses = {
          'active': ['reserved', 'sold', 'deleted'],
          'reserved': ['active', 'sold', 'deleted'],
          'sold': ['deleted'],
          'hidden': ['deleted'],
          'deleted': []
        };
        return changesOnlyFields(['status', 'updatedAt'])
          && request.resource.data.status in nextStatuses[resource.data.status];
      }

      function isValidEdit() {
        return hasPublicStatus(resource.data)
          && changesOnlyFields(getContentFields().concat(['updatedAt']))
          && hasValidContent(request.resource.data);
      }

      allow get: if resource == null || canReadListing(resource.data);
      allow list: if request.query.limit <= 100 && (hasPublicStatus(resource.data) || isModerator());
      allow list: if canReadAs(resource.data.sellerId);
      allow create: if canWriteAs(request.resource.data.sellerId)
        && !isPaused('listingsPausedUntil')
        && isId(listingId)
        && isValidNewListing(request.resource.data);
      allow update: if canWriteAs(resource.data.sellerId)
        && request.resource.data.updatedAt == request.time
        && (isValidStatusChange() || isValidEdit());
    }

    // Written in one batch with their listing. Every write of that batch looks up the
    // same two documents, and cached lookups do not count towards its limit of 20.
    match /photos/{photoId} {
      function getListingAfterWrite(listingId) {
        return getAfter(getListingPath(listingId)).data;
      }

      function isValidPhoto(photo) {
        return hasExactFields(photo, ['listingId', 'path', 'width', 'height', 'order'])
          && isId(photo.listingId)
          && photo.path == photo.listingId + '/' + photoId
          && hasValidPhotoSize(photo)
          && isIntegerInRange(photo.order, 0, 9);
      }

      function isInOwnListing(photo) {
        let listing = getListingAfterWrite(photo.listingId);
        return listing.sellerId == request.auth.uid
          && hasPublicStatus(listing)
          && listing.photoIds[photo.order] == photoId;
      }

      allow read: if canReadListing(getListing(resource.data.listingId));
      allow create, update: if canWrite()
        && isOwnPhotoId(photoId)
        && (resource == null || resource.data.listingId == request.resource.data.listingId)
        && isValidPhoto(request.resource.data)
        && isInOwnListing(request.resource.data);
      // A replayed edit deletes documents that are already missing.
      allow delete: if canWrite()
        && isOwnPhotoId(photoId)
        && (resource == null || !(photoId in getListingAfterWrite(resource.data.listingId).photoIds));
    }

    match /favorites/{userId} {
      // A merge that only removes an entry creates the document without `items`.
      function isValidFavorites(favorites) {
        let items = favorites.get('items', {});
        return favorites.keys().hasOnly(['items']) && items is map && items.size() <= 500;
      }

      allow get: if canReadAs(userId);
      allow create, update: if canWriteAs(userId) && isValidFavorites(request.resource.data);
    }

    // The id names the listing and the buyer, so both parties are known before a
    // trigger creates the conversation from its first message.
    match /conversations/{conversationId} {
      function getBuyerId() {
        return conversationId.split('_')[1];
      }

      function getConversationListing() {
        return getListing(conversationId.split('_')[0]);
      }

      function isParty() {
        return isCompositeId(conversationId)
          && (request.auth.uid == getBuyerId() || request.auth.uid == getConversationListing().sellerId);
      }

      allow read: if canReadPrivateData() && request.auth.uid in resource.data.participantIds;
      allow get: if resource == null && canReadPrivateData() && isParty();
      allow list: if canReadPrivateData() && request.auth.uid in resource.data.unreadUserIds;

      match /messages/{messageId} {
        function isValidAttachment(photo) {
          return photo is map
            && hasExactFields(photo, ['id', 'width', 'height'])
            && isOwnPhotoId(photo.id)
            && hasValidPhotoSize(photo);
        }

        function isValidMessage(message) {
          return hasExactFields(message, ['senderId', 'text', 'photo', 'sentAt'])
            && isStringOfLength(message.text, 0, 2000)
            && (message.photo == null ? message.text.trim() != '' : isValidAttachment(message.photo))
            && message.sentAt == request.time;
        }

        function hasBlocked(userId, blockedUserId) {
          return exists(/databases/$(database)/documents/users/$(userId)/blocks/$(blockedUserId));
        }

        function canStartConversation() {
          return request.auth.uid == getBuyerId() && !isPaused('conversationsPausedUntil');
        }

        function canSendMessage() {
          let listing = getConversationListing();
          let senderId = request.auth.uid;
          let recipientId = senderId == listing.sellerId ? getBuyerId() : listing.sellerId;
          return hasPublicStatus(listing)
            && recipientId != senderId
            && isActiveUser(recipientId)
            && !hasBlocked(senderId, recipientId)
            && !hasBlocked(recipientId, senderId)
            && (canStartConversation()
              || exists(/databases/$(database)/documents/conversations/$(conversationId)));
        }

        allow read: if canReadPrivateData() && isParty();
        allow create: if canWriteAs(request.resource.data.senderId)
          && isParty()
          && isId(messageId)
          && isValidMessage(request.resource.data)
          && canSendMessage();
      }

      match /reads/{userId} {
        function isValidReadMarker(marker) {
          return hasExactFields(marker, ['readAt'])
            && marker.readAt is timestamp
            && marker.readAt <= request.time
            && (resource == null || marker.readAt >= resource.data.readAt);
        }

        allow read: if canReadPrivateData() && isParty();
        allow create, update: if canWriteAs(userId) && isParty() && isValidReadMarker(request.resource.data);
      }
    }

    match /reports/{reportId} {
      function isValidReport(report) {
        return hasExactFields(report, ['listingId', 'reporterId', 'reason', 'note', 'createdAt'])
          && isId(report.listingId)
          && reportId == report.listingId + '_' + report.reporterId
          && report.reason in ['scam', 'prohibited', 'wrongCategory', 'other']
          && isStringOfLength(report.note, 0, 500)
          && report.createdAt == request.time
          && getListing(report.listingId).sellerId != report.reporterId;
      }

      allow read: if isModerator();
      allow get: if canReadAs(reportId.split('_')[1]);
      allow create: if canWriteAs(request.resource.data.reporterId)
        && !isPaused('reportsPausedUntil')
        && isValidReport(request.resource.data);
    }

    match /charityRounds/{roundId} {
      allow read: if true;
    }

    match /votes/{voteId} {
      function isValidVote(vote) {
        return hasExactFields(vote, ['roundId', 'userId', 'causeId', 'updatedAt'])
          && voteId == vote.roundId + '_' + vote.userId
          && vote.causeId is string
          && vote.updatedAt == request.time;
      }

      function isAcceptedByRound(vote) {
        let round = get(/databases/$(database)/documents/charityRounds/$(vote.roundId)).data;
        return round.state == 'voting' && request.time < round.closesAt && vote.causeId in round.totals;
      }

      allow get: if canReadAs(voteId.split('_')[1]);
      allow create, update: if canWriteAs(request.resource.data.userId)
        && isValidVote(request.resource.data)
        && isAcceptedByRound(request.resource.data);
    }
  }
}
