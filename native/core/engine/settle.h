#pragma once

#include "engine/Engine.h"
#include "loader/Loader.h"

namespace kb {

// For an engine and a Loader on one thread: gathers the engine's reports, and lets the Loader
// answer until nothing more is asked of it.
inline void settle(Engine& engine, Loader& loader, wire::Batch& reports) {
  for (;;) {
    const Engine::Mail mail = engine.poll();
    reports.append(mail.reports);
    if (mail.requests.empty()) return;
    engine.receive(loader.serve(mail.requests));
  }
}

}  // namespace kb
