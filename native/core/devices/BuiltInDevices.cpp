#include "devices/BuiltInDevices.h"

#include "devices/effects/Chorus.h"
#include "devices/effects/Compressor.h"
#include "devices/effects/Delay.h"
#include "devices/effects/Drive.h"
#include "devices/effects/Eq.h"
#include "devices/effects/Filter.h"
#include "devices/effects/Limiter.h"
#include "devices/effects/Reverb.h"
#include "devices/glaze/Glaze.h"

namespace kb {

std::unique_ptr<Device> BuiltInDevices::make(const wire::CreateDevice& message,
                                             EngineContext& context) {
  using Kind = wire::DeviceKind;
  const double rateHz = context.sampleRateHz;
  switch (message.kind) {
    case Kind::kGlaze:
      return std::make_unique<devices::Glaze>(rateHz);
    case Kind::kEq:
      return std::make_unique<devices::Eq>(rateHz);
    case Kind::kCompressor:
      return std::make_unique<devices::Compressor>(context, message.node);
    case Kind::kLimiter:
      return std::make_unique<devices::Limiter>(context, message.node);
    case Kind::kFilter:
      return std::make_unique<devices::Filter>(rateHz);
    case Kind::kDrive:
      return std::make_unique<devices::Drive>(rateHz);
    case Kind::kChorus:
      return std::make_unique<devices::Chorus>(rateHz);
    case Kind::kDelay:
      return std::make_unique<devices::Delay>(rateHz);
    case Kind::kReverb:
      return std::make_unique<devices::Reverb>(rateHz);
    default:
      return nullptr;
  }
}

}  // namespace kb
