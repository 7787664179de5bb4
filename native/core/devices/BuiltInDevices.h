#pragma once

#include "mixer/Mixer.h"

namespace kb {

// Makes Glaze and the built-in effects when `CreateDevice` asks for one. Control thread.
class BuiltInDevices {
 public:
  BuiltInDevices(EngineContext& context, Mixer& mixer) : context_(context), mixer_(mixer) {}

  // Null for a kind that another part of the engine makes.
  static std::unique_ptr<Device> make(const wire::CreateDevice& message, EngineContext& context);

  void handle(const wire::CreateDevice& message) {
    if (auto device = make(message, context_)) mixer_.adopt(message.node, std::move(device));
  }

 private:
  EngineContext& context_;
  Mixer& mixer_;
};

}  // namespace kb
