// Registers and makes the TurboModule as the app does, so that all of it has to link.

#include <ReactCommon/CxxTurboModuleUtils.h>

#include <iostream>

#include "module/KilnbeatModule.h"

int main() {
  using kb::phone::KilnbeatModule;
  kb::phone::Bridge bridge;
  facebook::react::registerCxxModuleToGlobalModuleMap(
      KilnbeatModule::kName, [&](std::shared_ptr<facebook::react::CallInvoker> invoker) {
        return std::make_shared<KilnbeatModule>(bridge, std::move(invoker));
      });
  for (const auto& [name, make] : facebook::react::globalExportedCxxTurboModuleMap()) {
    if (make(nullptr)) std::cout << name;
  }
}
