#pragma once

#include "mixer/Mixer.h"
#include "plugins/PluginDevice.h"

namespace kb {

// Puts the platform's loaded units into the mixer's slots. Control thread.
class PluginRack {
 public:
  PluginRack(EngineContext& context, Mixer& mixer, UnitSource* units)
      : context_(context), mixer_(mixer), units_(units) {}

  void handle(const wire::AttachUnit& message) {
    std::shared_ptr<Unit> unit = units_ ? units_->find(message.unit) : nullptr;
    if (!unit) {
      context_.replies.add(wire::UnitFailed{message.unit, wire::UnitFault::kFailed})
          .add(wire::UnitReleased{message.unit});
      return;
    }
    auto device = std::make_unique<PluginDevice>(context_, std::move(unit), message);
    devices_[message.node] = device.get();
    mixer_.adopt(message.node, std::move(device));
  }

  void handle(const wire::SetUnitLatency& message) {
    if (!devices_.contains(message.node)) return;
    devices_[message.node]->setLatency(message.latencyFrames);
    mixer_.latencyChanged();
  }

  void handle(const wire::DetachUnit& message) {
    if (devices_.erase(message.node) > 0) mixer_.dismiss(message.node);
  }

  void handle(const wire::DestroyNode& message) { devices_.erase(message.node); }

 private:
  EngineContext& context_;
  Mixer& mixer_;
  UnitSource* units_;
  std::map<Node, PluginDevice*> devices_;
};

}  // namespace kb
