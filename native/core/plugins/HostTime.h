#pragma once

#include <cmath>

#include "device/TransportInfo.h"

namespace kb {

// The song's position as plug-ins count it: in quarter notes and frames.
struct HostTime {
  HostTime(const TransportInfo& transport, double sampleRateHz) noexcept
      : quarters(transport.tick / kTicksPerQuarter),
        loopStartQuarters(transport.loopStartTick / kTicksPerQuarter),
        loopEndQuarters(transport.loopEndTick / kTicksPerQuarter) {
    const double quartersPerBar = 4.0 * transport.timeSigNum / transport.timeSigDen;
    const double framesPerQuarter = sampleRateHz * 60 / transport.tempoBpm;
    barStartQuarters = std::floor(quarters / quartersPerBar) * quartersPerBar;
    framesToNextQuarter = std::round((std::ceil(quarters) - quarters) * framesPerQuarter);
    songFrame =
        transport.spans.empty()
            ? std::round(quarters * framesPerQuarter)
            : static_cast<double>(transport.spans[0].songFrame - transport.spans[0].blockFrame);
  }

  double quarters, loopStartQuarters, loopEndQuarters;
  double barStartQuarters, framesToNextQuarter, songFrame;
};

}  // namespace kb
