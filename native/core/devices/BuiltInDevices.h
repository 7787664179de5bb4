#pragma once

#include "mixer/Mixer.h"

namespace kb {

// Makes Glaze and the built-in effects when `CreateDevice` asks for one.
class BuiltInDevices {
 public:
  BuiltInDevices(EngineContext&, Mixer&) {}
};

}  // namespace kb
