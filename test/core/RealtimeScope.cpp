#include "RealtimeScope.h"

#include <doctest/doctest.h>

#include <cstdlib>
#include <new>
#include <utility>

namespace {

thread_local bool watching = false;
thread_local int heapUses = 0;

void* allocate(std::size_t bytes) {
  heapUses += watching;
  return std::malloc(bytes == 0 ? 1 : bytes);
}

void release(void* memory) {
  heapUses += watching && memory;
  std::free(memory);
}

}  // namespace

void* operator new(std::size_t bytes) { return allocate(bytes); }
void* operator new[](std::size_t bytes) { return allocate(bytes); }
void* operator new(std::size_t bytes, const std::nothrow_t&) noexcept { return allocate(bytes); }
void operator delete(void* memory) noexcept { release(memory); }
void operator delete[](void* memory) noexcept { release(memory); }
void operator delete(void* memory, std::size_t) noexcept { release(memory); }
void operator delete[](void* memory, std::size_t) noexcept { release(memory); }

namespace kb::test {

RealtimeScope::RealtimeScope() { watching = true; }

RealtimeScope::~RealtimeScope() {
  watching = false;
  if (const int uses = takeHeapUses())
    FAIL_CHECK("The audio thread used the heap ", uses, " times");
}

int RealtimeScope::takeHeapUses() { return std::exchange(heapUses, 0); }

}  // namespace kb::test
