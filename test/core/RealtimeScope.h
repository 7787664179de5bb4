#pragma once

namespace kb::test {

// Fails the running test if this thread allocates or frees while the scope lasts.
class RealtimeScope {
 public:
  RealtimeScope();
  ~RealtimeScope();

  // How often it has so far. Taking the count forgives it.
  static int takeHeapUses();
};

}  // namespace kb::test
