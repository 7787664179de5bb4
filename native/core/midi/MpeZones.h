#pragma once

#include <algorithm>

#include "midi/MidiParser.h"

namespace kb::midi {

// How one controller shares its channels under MPE. The lower zone is managed from the first
// channel and has members above it; the upper from the last, with members below. Until the
// controller says otherwise, all are in the lower zone.
class MpeZones {
 public:
  struct Zone {
    int manager = 0, memberCount = 0;
    float bendSemis = 48;
  };

  // The MPE configuration message. A zone that grows takes channels from the other.
  void configure(int manager, int memberCount) {
    if (manager != lower_.manager && manager != upper_.manager) return;
    const bool isLower = manager == lower_.manager;
    Zone& other = isLower ? upper_ : lower_;
    Zone& zone = isLower ? lower_ : upper_;
    zone = {manager, std::min(memberCount, kChannelCount - 1)};
    other.memberCount = std::clamp(kChannelCount - 2 - memberCount, 0, other.memberCount);
  }

  // Null for a manager channel, and for one outside both zones.
  Zone* zoneOfMember(int channel) {
    if (channel > lower_.manager && channel <= lower_.memberCount) return &lower_;
    if (channel < upper_.manager && channel >= upper_.manager - upper_.memberCount) return &upper_;
    return nullptr;
  }

 private:
  Zone lower_{0, kChannelCount - 1}, upper_{kChannelCount - 1, 0};
};

}  // namespace kb::midi
